import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {MiniCard} from '../../../entities/question';
import {Entrance, Rays} from '../../../shared/ui';

/** The cards are laid out for an area of this size, then scaled to the real one. */
const FULL_WIDTH = 390;
const FULL_HEIGHT = 310;

export function CardFan(): ReactElement {
  const {t} = useTranslation();
  const [scale, setScale] = useState(1);

  function fitCards({nativeEvent: {layout}}: LayoutChangeEvent): void {
    setScale(Math.min(layout.width / FULL_WIDTH, layout.height / FULL_HEIGHT));
  }

  return (
    <View aria-hidden onLayout={fitCards} style={styles.area}>
      <Rays color="stageGlow" />
      <View style={[styles.canvas, {transform: [{scale}]}]}>
        <Entrance
          fromScale={0.85}
          fromOffsetY={24}
          spring="celebration"
          style={StyleSheet.absoluteFill}>
          <MiniCard
            artKey="baking"
            category="food_and_drink"
            tier="easy"
            topic={t('signIn.sampleTopics.baking')}
            width={152}
            style={styles.leftCard}
          />
          <MiniCard
            artKey="jazz-and-blues"
            category="music"
            tier="expert"
            topic={t('signIn.sampleTopics.jazz')}
            width={152}
            style={styles.rightCard}
          />
          <MiniCard
            artKey="astronomy"
            category="physical_sciences"
            tier="legendary"
            topic={t('signIn.sampleTopics.astronomy')}
            width={180}
            style={styles.centerCard}
          />
        </Entrance>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
  },
  canvas: {position: 'absolute', width: FULL_WIDTH, height: FULL_HEIGHT},
  leftCard: {
    position: 'absolute',
    top: 78,
    left: -22,
    transform: [{rotate: '-13deg'}],
  },
  rightCard: {
    position: 'absolute',
    top: 78,
    right: -22,
    transform: [{rotate: '13deg'}],
  },
  centerCard: {position: 'absolute', top: 16, left: 105},
});
