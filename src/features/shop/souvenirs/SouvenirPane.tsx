import { router } from 'expo-router';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PenLine from 'lucide-react-native/icons/pen-line';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/ListRow';
import { PagedList, PagedSection } from '@/components/ui/PagedList';
import { Section } from '@/components/ui/Section';
import { HStack, VStack } from '@/components/ui/Stack';
import { SignerCard } from './SignerCard';
import { SouvenirCard } from './SouvenirCard';
import { useSigners, useSouvenirs } from './useSouvenirs';

const STEPS = [
  { name: 'collect', icon: Truck },
  { name: 'inspect', icon: SearchCheck },
  { name: 'sign', icon: PenLine },
  { name: 'return', icon: PackageCheck },
] as const;

function Introduction() {
  const { t } = useTranslation('souvenirs');
  return (
    <Card tone="warning">
      <VStack gap={4}>
        <AppText role="heading" variant="title2">
          {t('intro.title')}
        </AppText>
        <AppText color="textSecondary">{t('intro.message')}</AppText>
      </VStack>
      <HStack align="flex-start" gap={4}>
        {STEPS.map(({ name, icon }) => (
          <VStack key={name} align="center" gap={6} isFlexible>
            <IconTile icon={icon} tone="warning" />
            <AppText
              variant="footnote"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t(`intro.${name}`)}
            </AppText>
          </VStack>
        ))}
      </HStack>
    </Card>
  );
}

function OwnSouvenirs() {
  const { t } = useTranslation('souvenirs');
  const query = useSouvenirs();
  if (!query.data?.length) return null;
  return (
    <Section title={t('ownItems')}>
      <PagedSection
        query={query}
        empty={<View />}
        renderItem={(souvenir) => (
          <SouvenirCard
            souvenir={souvenir}
            subtitle={t('forStar', { name: souvenir.star.displayName })}
            path={`/souvenirs/${souvenir.id}`}
          />
        )}
      />
    </Section>
  );
}

export function SouvenirPane() {
  const { t } = useTranslation(['souvenirs', 'shop']);
  return (
    <PagedList
      query={useSigners()}
      gap={8}
      skeleton={{ heights: [76, 76, 76] }}
      header={
        <>
          <Introduction />
          <OwnSouvenirs />
          <Section title={t('chooseStar')} />
        </>
      }
      renderItem={(terms) => <SignerCard terms={terms} />}
      empty={{
        icon: PenLine,
        title: t('noSigners.title'),
        message: t('noSigners.message'),
        action: {
          label: t('shop:browse'),
          onPress: () => router.setParams({ pane: 'marketplace' }),
        },
      }}
    />
  );
}
