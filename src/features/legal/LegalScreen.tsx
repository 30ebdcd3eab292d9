import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { LegalPageName, type LegalPage } from '@/api/generated/api.schemas';
import { getLegalPage } from '@/api/generated/legal';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ChipGroup } from '@/components/ui/Chip';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { VStack } from '@/components/ui/Stack';
import { showToast } from '@/lib/toast';

const PAGE_NAMES = Object.values(LegalPageName);

function PageContent({ page }: { page: LegalPage }) {
  const { t } = useTranslation('legal');
  const composeMail = () =>
    void Linking.openURL(`mailto:${page.contactEmail}`).catch(() =>
      showToast({ message: t('noMailApp', { email: page.contactEmail }), tone: 'danger' }),
    );
  return (
    <VStack gap={12}>
      <AppText role="heading" variant="title1">
        {page.title}
      </AppText>
      <AppText color="textSecondary">{page.introduction}</AppText>
      {page.sections.map(({ heading, text }) => (
        <Card key={heading} gap={6}>
          <AppText role="heading" variant="title3">
            {heading}
          </AppText>
          <AppText color="textSecondary" selectable>
            {text}
          </AppText>
        </Card>
      ))}
      <ListGroup>
        <ListRow
          icon={Mail}
          tone="accent"
          title={t('writeToUs')}
          subtitle={page.contactEmail}
          onPress={composeMail}
        />
      </ListGroup>
    </VStack>
  );
}

/** Open to signed-out visitors too. The server holds the texts, which it also serves as web pages. */
export function LegalScreen() {
  const { t, i18n } = useTranslation('legal');
  const params = useLocalSearchParams<{ page: string }>();
  const pageName = PAGE_NAMES.find((name) => name === params.page) ?? 'rules';
  const language = i18n.language === 'es' ? 'es' : 'en';
  const query = useQuery({
    queryKey: ['legal', pageName, language],
    queryFn: () => getLegalPage(pageName, { language }),
  });
  const options = PAGE_NAMES.map((value) => ({ value, label: t(`pages.${value}`) }));
  return (
    <Screen key={pageName} title={t('title')} glow="warning" gap={24}>
      <QueryView query={query} skeleton={{ heights: [88, 120, 120, 120] }}>
        {(page) => <PageContent page={page} />}
      </QueryView>
      <Section title={t('otherPages')} isMinor>
        <ChipGroup
          options={options}
          value={pageName}
          onChange={(page) => router.setParams({ page })}
          wraps
        />
      </Section>
    </Screen>
  );
}
