import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CategoryTile, invalidateRatings} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {maxFontScales, useTheme} from '../../../shared/theme';
import {
  CollapsingHeaderScreen,
  IconButton,
  Rays,
  Stage,
  Text,
} from '../../../shared/ui';
import {useStyleSheet} from '../styles';

interface ReportLayoutProps {
  category: Category;
  header: ReactNode;
  hasRays?: boolean;
  children: ReactNode;
}

export function ReportLayout({
  category,
  header,
  hasRays = false,
  children,
}: ReportLayoutProps): ReactElement {
  const {t} = useTranslation();
  const {colors, gradients} = useTheme();
  const styles = useStyleSheet();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const title = t('progress.title');
  const subtitle = t(`categories.${category}`);
  const tile = <CategoryTile category={category} />;
  return (
    <CollapsingHeaderScreen
      bar={{
        button: (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            onPress={navigation.goBack}
            isOnStage
          />
        ),
        title,
        subtitle,
        trailing: tile,
        gradient: gradients.headerBar,
      }}
      headerColor={colors.stageDark}
      backdrop={
        <Stage centerY={0.65} style={StyleSheet.absoluteFill}>
          {hasRays && <Rays centerY="80%" />}
        </Stage>
      }
      heading={
        <View style={styles.row}>
          <View style={styles.rowTexts}>
            <Text
              role="heading"
              variant="subheading"
              color="onStage"
              maxFontSizeMultiplier={maxFontScales.large}>
              {title}
            </Text>
            <Text
              variant="caption"
              color="onStageSecondary"
              maxFontSizeMultiplier={maxFontScales.large}>
              {subtitle}
            </Text>
          </View>
          {tile}
        </View>
      }
      header={header}
      onRefresh={() => invalidateRatings(queryClient)}
      hasBottomInset>
      {children}
    </CollapsingHeaderScreen>
  );
}
