import type { ReactElement, ReactNode } from 'react';

import type { ExamKind } from '@/domain/exams/schema';
import { useT } from '@/i18n';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

import { useAppNavigation } from './routes';

/** A screen's main action with the way to a paper review, which writes both a score and mistakes. */
export function BesidePaperReview({
  kind,
  children,
}: {
  kind?: ExamKind;
  children: ReactNode;
}): ReactElement {
  const t = useT();
  const navigation = useAppNavigation();
  return (
    <Row wrap style={{ alignItems: 'stretch' }}>
      <Button
        small
        label={t('review.title')}
        onPress={() => navigation.navigate('paperReview', kind && { kind })}
      />
      {children}
    </Row>
  );
}
