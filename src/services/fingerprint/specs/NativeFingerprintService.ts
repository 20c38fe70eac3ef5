import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/** Codegen's view of `FingerprintModule`. Codegen resolves neither imported types nor `Record`. */
export interface Spec extends TurboModule {
  listServices(action: string): Promise<{packageName: string; label: string}[]>;
  startForResult(
    action: string,
    packageName: string,
    extras: {[name: string]: string},
  ): Promise<{[name: string]: string} | null>;
}

/** Implemented by `FingerprintServiceModule.kt`; `null` on iOS. */
export const nativeFingerprintService =
  TurboModuleRegistry.get<Spec>('FingerprintService');
