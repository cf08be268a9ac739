import { useState } from 'react';
import { AppText } from '../../../components/AppText';
import { TYPOGRAPHY } from '../../../constants/theme';

// An upper bound on the mean glyph width of a time in Inter Bold, as a fraction of the font size.
const GLYPH_WIDTH_RATIO = 0.6;

/** The banner's large figure. Its size depends on the text's length, so a tick never resizes it. */
export function BannerValue({ text, style }) {
  const [availableWidth, setAvailableWidth] = useState(Infinity);
  const fittingFontSize = Math.floor(availableWidth / (text.length * GLYPH_WIDTH_RATIO));
  const fontSize = Math.min(TYPOGRAPHY.timer.fontSize, fittingFontSize);
  return (
    <AppText
      variant="timer"
      numberOfLines={1}
      allowFontScaling={false}
      // A hidden tab reports a width of 0.
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width || Infinity)}
      style={[{ fontSize }, style]}
    >
      {text}
    </AppText>
  );
}
