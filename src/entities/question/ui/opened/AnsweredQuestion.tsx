import type {ReactElement} from 'react';
import {View} from 'react-native';
import {defineStyles} from '../../../../shared/theme';
import {Shake, Text} from '../../../../shared/ui';
import {getOptionMark, isOptionChosen} from '../../model/answerState';
import type {QuestionBodyProps} from './OpenQuestion';
import {RevealedOption} from './RevealedOption';

/** The stem and marked options above a result, pending or refusal panel. */
export function AnsweredQuestion({
  card,
  answer,
  optionOrder,
  layout,
  isAnimated,
}: QuestionBodyProps): ReactElement {
  const styles = useStyleSheet();
  return (
    <View style={[styles.body, layout.isTextDense && styles.denseBody]}>
      <Text
        role="heading"
        variant={layout.isTextDense ? 'label' : 'subheading'}
        style={layout.isTextDense ? styles.denseStem : styles.stem}>
        {card.stem}
      </Text>
      {optionOrder.map((optionIndex, position) => {
        const mark = getOptionMark(answer, optionIndex);
        if (layout.hasMarkedOptionsOnly && mark === 'none') {
          return null;
        }
        return (
          <Shake key={optionIndex} isActive={isAnimated && mark === 'wrong'}>
            <RevealedOption
              text={card.options[optionIndex] ?? ''}
              position={position}
              mark={mark}
              isChosen={isOptionChosen(answer, optionIndex)}
              isDense={layout.isTextDense}
              isLabelHidden={layout.isAbridged}
            />
          </Shake>
        );
      })}
    </View>
  );
}

const useStyleSheet = defineStyles(({gutter, spacing}) => ({
  body: {gap: 6, paddingHorizontal: gutter, paddingVertical: 14},
  denseBody: {paddingVertical: gutter - spacing.xs},
  stem: {marginBottom: 6, marginHorizontal: spacing.lg - gutter},
  denseStem: {marginBottom: spacing.xxs, marginHorizontal: spacing.lg - gutter},
}));
