import {View} from 'react-native';

import {DetailRows, Logo, Text} from '@components/ui';
import type {CertificateDescription} from '@contract';

export function CertificateCard({
  certificate,
}: {
  certificate: CertificateDescription;
}) {
  return (
    <View
      testID="certificate"
      className="rounded-2xl border-4 border-primary-deep bg-surface p-1">
      <View className="gap-3 rounded-lg border border-primary p-4">
        <View className="items-center gap-2">
          <Logo size={40} />
          <Text
            variant="heading"
            weight="bold"
            tone="primary"
            className="text-center">
            {certificate.title}
          </Text>
        </View>
        <View className="gap-1">
          <Text variant="small" className="text-center">
            {certificate.preamble}
          </Text>
          <Text variant="title" className="text-center">
            {certificate.agentName}
          </Text>
          <Text variant="label" className="text-center">
            {certificate.shop}
          </Text>
          <Text variant="small" className="text-center">
            {certificate.statement}
          </Text>
        </View>
        <View className="border-y border-border py-3">
          <DetailRows
            rows={[
              certificate.number,
              certificate.approvedOn,
              certificate.issuedOn,
            ]}
          />
        </View>
        <Text variant="caption" className="text-center">
          {certificate.disclaimer}
        </Text>
      </View>
    </View>
  );
}
