import { formatCode } from '@tandian/contracts';
import { useTranslation } from 'react-i18next';
import { MemberCard } from '@/components/membership/MemberCard';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { QrCode } from '@/components/ui/QrCode';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { PendingScreen, Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { runSignedIn } from '@/hooks/account/useAccount';
import { useJoinMembership, useMembership } from '@/hooks/memberships/useMemberships';

export function MembershipScreen({ merchantId }: { merchantId: string }) {
  const { t } = useTranslation();
  const query = useMembership(merchantId);
  const joinMembership = useJoinMembership();
  if (!query.data) {
    return <PendingScreen title={t('memberships.title')} query={query} />;
  }
  const { card, levels } = query.data;
  const joinButton = (
    <Button
      label={t('memberships.join')}
      isLoading={joinMembership.isPending}
      needsNetwork
      onPress={() => runSignedIn(() => joinMembership.mutate({ params: { merchantId } }))}
    />
  );
  return (
    <Screen title={t('memberships.title')} query={query} footer={!card && joinButton}>
      {card ? (
        <>
          <MemberCard card={card} />
          <Card className="items-center gap-2">
            <QrCode value={card.code} label={t('memberships.qrCode')} size={180} />
            <Text variant="section" weight="semibold" className="tracking-[2px]">
              {formatCode(card.code)}
            </Text>
            <Text variant="caption">{t('memberships.showCode')}</Text>
          </Card>
        </>
      ) : (
        <Heading variant="title" accent={t('memberships.headingAccent')}>
          {t('memberships.heading')}
        </Heading>
      )}
      <Text tone="foreground-muted">{t('memberships.pointsRule')}</Text>
      <Section title={t('memberships.levels')}>
        <RowGroup>
          {levels.map(({ name, benefits, minPoints }) => (
            <Row
              key={minPoints}
              title={name}
              subtitle={benefits}
              value={t('memberships.points', { count: minPoints })}
            />
          ))}
        </RowGroup>
      </Section>
    </Screen>
  );
}
