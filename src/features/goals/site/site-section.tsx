import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';

import { writeCoordinates } from '@/domain/schools/coordinates';
import { siteOf } from '@/domain/schools/site';
import type { TargetFacts } from '@/domain/targets/list';
import { joined } from '@/domain/joined';
import { useLanguage, useT } from '@/i18n';
import { openOrTell } from '@/parts/open-or-tell';
import { openInMapApp } from '@/platform/browser';
import { useTargetIdentity } from '@/store/use-school-identity';
import { Button } from '@/ui/button';
import { Card, Column, Row, Section } from '@/ui/layout';
import { Badge } from '@/ui/marks';
import { Text } from '@/ui/text';

import { SiteMap } from './site-map';
import { SiteSheet } from './site-sheet';

export function SiteSection({ target }: { target: TargetFacts }): ReactElement {
  const t = useT();
  const language = useLanguage();
  const identity = useTargetIdentity(target);
  const [editing, setEditing] = useState(false);
  const site = siteOf(target, identity);
  const { name, address, pin, pinIsCampus } = site;
  const onlyCampus = pinIsCampus && !target.examSiteName;
  const note = onlyCampus ? identity.school?.examSiteNote : null;

  return (
    <Section title={t('goals.site.title')}>
      <Card>
        <Column gap="xs">
          {Boolean(pin ?? target.examSiteName) && (
            <Row wrap>
              <Text selectable variant="strong">
                {name}
              </Text>
              {onlyCampus && <Badge label={t('goals.site.campus')} />}
            </Row>
          )}
          {Boolean(pin ?? address) && (
            <Text selectable variant="caption" tone="muted">
              {joined([address, pin && writeCoordinates(pin)], '\n')}
            </Text>
          )}
          {!pin && <Text tone="muted">{t('goals.site.notSet')}</Text>}
        </Column>
        {pin && <SiteMap pin={pin} label={t('goals.site.mapOf', { name })} />}
        {pinIsCampus && (
          <Text variant="caption" tone="muted">
            {t(onlyCampus ? 'goals.site.campusHint' : 'goals.site.stillCampus')}
            {note && `\n${t('common.admissionYear', { year: note.year })}: ${note[language]}`}
          </Text>
        )}
        <Row wrap>
          {pin && (
            <Button
              grow
              small
              icon={Navigation}
              label={t('goals.site.openInMapApp')}
              onPress={() => openOrTell(openInMapApp(pin, name))}
            />
          )}
          <Button grow small icon={MapPin} label={t('goals.site.set')} onPress={() => setEditing(true)} />
        </Row>
      </Card>
      {editing && <SiteSheet target={target} site={site} onClose={() => setEditing(false)} />}
    </Section>
  );
}
