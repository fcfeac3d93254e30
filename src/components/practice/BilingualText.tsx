import type { ComponentProps } from 'react';
import { useAppStore } from '../runtime/useRuntime';
import { MutedText, Text } from '../ui/Text';

type TextProps = ComponentProps<typeof Text>;

export function GermanText(props: TextProps) {
  return <Text accessibilityLanguage="de-CH" android_hyphenationFrequency="normal" {...props} />;
}

/** The English line. Renders nothing while the user has hidden it. */
export function TranslationText(props: TextProps) {
  const isVisible = useAppStore((state) => state.isTranslationVisible);
  return isVisible ? <MutedText {...props} /> : null;
}
