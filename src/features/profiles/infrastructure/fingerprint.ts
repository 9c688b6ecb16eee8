import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

export const fingerprintEnrolled = async (): Promise<boolean> =>
  (await getEnrolledLevelAsync()) === SecurityLevel.BIOMETRIC_STRONG;

export async function checkFingerprint(promptMessage: string): Promise<boolean> {
  const { success } = await authenticateAsync({
    promptMessage,
    cancelLabel: 'Use PIN',
    biometricsSecurityLevel: 'strong',
    // The household knows the phone's passcode, so it must open no profile.
    disableDeviceFallback: true,
    fallbackLabel: '',
  });
  return success;
}
