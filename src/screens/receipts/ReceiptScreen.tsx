import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DocumentActions } from '@/components/records/DocumentActions';
import { ReceiptRowView } from '@/components/records/ReceiptRowView';
import {
  Amount,
  Badge,
  Banner,
  Card,
  Header,
  KeyValueRow,
  ListBody,
  ListSkeleton,
  QueryView,
  Row,
  Screen,
  SectionHeader,
  Stack,
  Text,
} from '@/components/ui';
import { useReceipt } from '@/hooks/records/useReceipt';
import { spacing } from '@/theme';
import type { RootScreenProps } from '@/types/navigation';
import { describeReceipt, type ReceiptDescription } from '@/utils/records/describeReceipt';

export function ReceiptScreen({ navigation, route }: RootScreenProps<'Receipt'>): ReactElement {
  const { t } = useTranslation();
  const { receiptId } = route.params;
  const receiptQuery = useReceipt(receiptId);
  const description = receiptQuery.data && describeReceipt(t, receiptQuery.data);

  return (
    <Screen
      header={
        <Header
          title={description?.title ?? t('receipts.title')}
          subtitle={receiptQuery.data?.number}
          onBack={navigation.goBack}
        >
          {description?.headline && <Headline {...description.headline} />}
        </Header>
      }
      footer={description && <DocumentActions receiptId={receiptId} isPrimary />}
    >
      <QueryView query={receiptQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => description && <ReceiptBody {...description} />}
      </QueryView>
    </Screen>
  );
}

function Headline({ label, amount }: { label: string; amount: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="none">
      <Row justify="space-between">
        <Text variant="caption" color="onBrandMuted">
          {label}
        </Text>
        <Badge label={t('receipts.confirmed')} icon="checkmark-circle" tone="primary" />
      </Row>
      <Amount santim={amount} variant="display" color="onBrand" />
    </Stack>
  );
}

function ReceiptBody({ breakdown, fields, note }: ReceiptDescription): ReactElement {
  return (
    <ListBody
      isCard
      data={breakdown?.rows}
      renderItem={({ item }) => <ReceiptRowView row={item} />}
      ListHeaderComponent={breakdown && <SectionHeader title={breakdown.heading} />}
      ListFooterComponent={
        <Stack style={breakdown && styles.footer}>
          {note ? <Banner message={note} /> : null}
          <Card>
            {fields.map((field) => (
              <KeyValueRow key={field.label} {...field} />
            ))}
          </Card>
        </Stack>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
