import {browserFiles} from '../../devices/browser-files';
import type {Ports} from '../../environment';
import {sendDevCommand} from '../../send-dev-command';
import type {SampleDownloadName} from '../../server/sample-downloads';

const DOWNLOADS: [SampleDownloadName, string][] = [
  ['company_statement', 'Sample statement: company'],
  ['distributor_statement', 'Sample statement: distributor'],
  ['partner_report', "Sample partner's report"],
  ['agents', 'Sample agents to move in'],
];

export function SampleFiles({ports}: {ports: Ports}) {
  async function downloadFile(name: SampleDownloadName): Promise<void> {
    const {file} = await sendDevCommand(ports, {action: 'getSampleFile', name});
    if (!file) return;
    await browserFiles.saveFile({
      name: file.file_name,
      mimeType: 'text/csv',
      encoding: 'base64',
      data: file.base64,
    });
  }

  return DOWNLOADS.map(([name, label]) => (
    <button key={name} onClick={() => downloadFile(name)}>
      {label}
    </button>
  ));
}
