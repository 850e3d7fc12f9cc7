import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type ViewStyle,
} from 'react-native';
import {MiniCard} from '../../../entities/question';
import {Entrance, Rays} from '../../../shared/ui';

const SIDE_CARD_SCALE = 0.845;

function getSideCardStyle(
  direction: -1 | 1,
  centerCardWidth: number,
): ViewStyle {
  return {
    position: 'absolute',
    transform: [
      {translateX: direction * centerCardWidth * 0.79},
      {translateY: centerCardWidth * 0.23},
      {rotate: `${direction * 13}deg`},
    ],
  };
}

/** Three sample cards, as large as the available space allows. */
export function CardFan(): ReactElement {
  const {t} = useTranslation();
  const [cardWidth, setCardWidth] = useState(0);

  function fitCards({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setCardWidth(
      Math.round(Math.min(layout.width * 0.47, layout.height * 0.56)),
    );
  }

  return (
    <View aria-hidden onLayout={fitCards} style={styles.area}>
      <Rays color="stageGlow" />
      {cardWidth > 0 && (
        <Entrance
          fromScale={0.85}
          fromOffsetY={24}
          spring="celebration"
          style={styles.fan}>
          <MiniCard
            artKey="baking"
            category="food_and_drink"
            tier="easy"
            topic={t('signIn.sampleTopics.baking')}
            width={cardWidth * SIDE_CARD_SCALE}
            style={getSideCardStyle(-1, cardWidth)}
          />
          <MiniCard
            artKey="jazz-and-blues"
            category="music"
            tier="expert"
            topic={t('signIn.sampleTopics.jazz')}
            width={cardWidth * SIDE_CARD_SCALE}
            style={getSideCardStyle(1, cardWidth)}
          />
          <MiniCard
            artKey="astronomy"
            category="physical_sciences"
            tier="legendary"
            topic={t('signIn.sampleTopics.astronomy')}
            width={cardWidth}
          />
        </Entrance>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {flexGrow: 1, minHeight: 170},
  fan: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: '4%',
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
