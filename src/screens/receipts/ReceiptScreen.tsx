import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AmountHeadline, AmountHeadlineSkeleton } from '@/components/records/AmountHeadline';
import { DocumentActions } from '@/components/records/DocumentActions';
import { ReceiptRowView } from '@/components/records/ReceiptRowView';
import {
  Badge,
  Banner,
  Card,
  Header,
  KeyValueRow,
  KeyValueSkeleton,
  ListBody,
  ListSkeleton,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  Stack,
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
          {description?.headline && (
            <AmountHeadline
              {...description.headline}
              badge={<Badge label={t('receipts.confirmed')} icon="checkmark-circle" />}
            />
          )}
          {receiptQuery.isLoading && <AmountHeadlineSkeleton />}
        </Header>
      }
      footer={description && <DocumentActions receiptId={receiptId} isPrimary />}
    >
      <QueryView query={receiptQuery} skeleton={<ReceiptSkeleton />}>
        {() => description && <ReceiptBody {...description} />}
      </QueryView>
    </Screen>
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

function ReceiptSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={140} height={24} />
      <ListSkeleton rowCount={2} />
      <KeyValueSkeleton />
    </>
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.md } });
