import { Fragment, type ComponentProps } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FONT_FAMILY } from '@/constants/typography';
import { getTint, useTheme } from '@/hooks/useTheme';
import { findTermRanges } from '@/lib/search/findTermRanges';

interface Props extends ComponentProps<typeof AppText> {
  text: string;
  query?: string;
}

/** Renders `text` with every match of a word of `query` highlighted. */
export function HighlightedText({ text, query = '', ...textProps }: Props) {
  const { colors } = useTheme();
  const ranges = findTermRanges(text, query);
  const matchStyle = { color: colors.text, backgroundColor: getTint(colors.accent) };

  return (
    <AppText {...textProps}>
      {ranges.map(({ startOffset, endOffset }, index) => (
        <Fragment key={startOffset}>
          {text.slice(ranges[index - 1]?.endOffset, startOffset)}
          <Text style={[styles.match, matchStyle]}>{text.slice(startOffset, endOffset)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.endOffset)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  match: { fontFamily: FONT_FAMILY.extraBold },
});
