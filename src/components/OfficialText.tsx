import { Text } from './Text';

/** Source text, as published. Screen readers pronounce it as Italian. */
export function OfficialText({ children }: { children: string }) {
  if (children === '') return null;
  return (
    <Text variant="caption" selectable accessibilityLanguage="it">
      {children}
    </Text>
  );
}
