import { useTranslation } from 'react-i18next';
import type { LEGAL_DOCUMENTS } from '@/components/account/LegalLinks';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export function LegalScreen({ document }: { document: (typeof LEGAL_DOCUMENTS)[number] }) {
  const { t } = useTranslation();
  const sections: Record<string, { title: string; text: string }> = t(`legal.${document}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen title={t(`legal.${document}.title`)}>
      {Object.values(sections).map(({ title, text }) => (
        <Section key={title} title={title}>
          <Text>{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
