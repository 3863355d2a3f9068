import { type ActivitySetting, activitySettingSchema, MAX_CHILD_AGE } from '@tandian/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterChips } from '@/components/ui/FilterChips';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useCity } from '@/hooks/cities/useCities';
import { useGuideEntries } from '@/hooks/guides/useGuides';
import { GuideEntryCard } from './GuideEntryCard';
import { SectionScreen } from './SectionScreen';

const AGE_RANGES = [
  { minAge: 0, maxAge: 2 },
  { minAge: 3, maxAge: 5 },
  { minAge: 6, maxAge: 11 },
  { minAge: 12, maxAge: MAX_CHILD_AGE },
];

export function FamilyScreen() {
  const { t } = useTranslation();
  const [minAge, setMinAge] = useState<number>();
  const [setting, setSetting] = useState<ActivitySetting>();
  const ageRange = AGE_RANGES.find((range) => range.minAge === minAge);
  const entries = useGuideEntries({ section: 'family', cityId: useCity().id, setting, ...ageRange });
  return (
    <SectionScreen section="family">
      <Section title={t('guides.activity.heading')} accent={t('guides.activity.headingAccent')}>
        <FilterChips
          allLabel={t('guides.activity.anyAge')}
          options={AGE_RANGES.map((range) => ({ value: range.minAge, label: t('guides.activity.ages', range) }))}
          value={minAge}
          onChange={setMinAge}
        />
        <FilterChips
          allLabel={t('guides.activity.anySetting')}
          options={activitySettingSchema.options.map((value) => ({
            value,
            label: t(`guides.activity.settings.${value}`),
          }))}
          value={setting}
          onChange={setSetting}
        />
        <QueryView query={entries}>
          {({ items }) =>
            items.length === 0 ? (
              <Notice message={t('guides.activity.noMatch')} />
            ) : (
              items.map((entry) => <GuideEntryCard key={entry.merchantId} entry={entry} />)
            )
          }
        </QueryView>
      </Section>
    </SectionScreen>
  );
}
