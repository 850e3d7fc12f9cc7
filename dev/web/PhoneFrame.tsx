import type {ReactElement} from 'react';
import {View} from 'react-native';

import {defineStyles} from '../../src/shared/theme';

interface Props {
  url: string;
  onLoad?(phoneWindow: Window): void;
}

const bezelWidth = 10;
const iframeStyle = {flex: 1, border: 0};

/** Shows `url` in an iframe, whose window has the dimensions of a phone. */
export function PhoneFrame({url, onLoad}: Props): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={styles.backdrop}>
      <View style={styles.bezel}>
        <iframe
          title="Witmark"
          src={url}
          style={iframeStyle}
          onLoad={event => onLoad?.(event.currentTarget.contentWindow!)}
        />
      </View>
    </View>
  );
}

const useStyleSheet = defineStyles(({colors, radii, spacing}) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
    backgroundColor: colors.stage,
  },
  bezel: {
    flexShrink: 1,
    width: 390 + 2 * bezelWidth,
    height: 844 + 2 * bezelWidth,
    overflow: 'hidden',
    borderWidth: bezelWidth,
    borderRadius: radii.sheet,
    borderColor: colors.black,
    backgroundColor: colors.background,
    boxShadow: `0 24px 64px ${colors.scrim}`,
  },
}));
