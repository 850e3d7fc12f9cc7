import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {CategoryTile, invalidateRatings} from '../../../entities/rating';
import type {Category} from '../../../shared/api';
import {CollapsingHeaderScreen, Rays} from '../../../shared/ui';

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
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return (
    <CollapsingHeaderScreen
      title={t('progress.title')}
      subtitle={t(`categories.${category}`)}
      trailing={<CategoryTile category={category} />}
      onLeadingPress={navigation.goBack}
      backdrop={hasRays && <Rays centerY="80%" />}
      header={header}
      onRefresh={() => invalidateRatings(queryClient)}
      hasBottomInset>
      {children}
    </CollapsingHeaderScreen>
  );
}
