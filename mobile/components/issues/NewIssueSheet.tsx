import { NewIssue } from '@sro/domain/issues/schemas';
import type { OrderSummary } from '@sro/domain/orders/schemas';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { SearchSelectField } from '@/components/ui/SearchSelectField';
import { Sheet } from '@/components/ui/Sheet';
import { useAction } from '@/hooks/useAction';
import { useSession } from '@/hooks/useSession';
import { useZodForm } from '@/hooks/useZodForm';
import { useOpenIssueMutation } from '@/services/api/issues';
import { useAllLinksQuery } from '@/services/api/links';
import { newId } from '@/utils/newId';
import { OrderField } from './OrderField';

/** With an `order`, the other party and the order are settled, and only the subject is asked for. */
export function NewIssueSheet({ order, onClose }: { order?: OrderSummary; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { side } = useSession();
  const other = side === 'outlet' ? 'supplier' : 'outlet';
  const partyField = `${other}Id` as const;
  const links = useAllLinksQuery({ status: 'active' }, { skip: order !== undefined });
  const parties = (links.data ?? []).flatMap((link) => {
    const [value, party] = [link[partyField], link[other]];
    return value && party ? { value, label: party.name, subtitle: party.address } : [];
  });
  const [id] = useState(newId);
  const [chosen, setChosen] = useState({ partyId: order?.[partyField], orderId: order?.id });
  const partyId = chosen.partyId ?? (parties.length === 1 ? parties[0]?.value : undefined);
  const form = useZodForm(NewIssue, { subject: '' });
  const [openIssue] = useOpenIssueMutation();
  const { run, busy } = useAction(openIssue, {
    form,
    onDone: () => {
      onClose();
      router.push(`/issue/${id}`);
    },
  });
  const save = (): void =>
    void form.handleSubmit(
      ({ subject }) => partyId && run({ id, subject, [partyField]: partyId, orderId: chosen.orderId }),
    )();

  const partyFields = (): ReactElement =>
    parties.length === 0 ? (
      <Notice message={t(`issues.new.unlinked.${side}`)} />
    ) : (
      <>
        <SearchSelectField
          label={t(`issues.new.${other}`)}
          options={parties}
          value={partyId}
          onChange={(next) => setChosen({ partyId: next, orderId: undefined })}
          error={form.formState.isSubmitted && !partyId ? t('fieldRules.required') : undefined}
        />
        {partyId && (
          <OrderField
            filters={{ [partyField]: partyId }}
            value={chosen.orderId}
            onChange={(orderId) => setChosen({ partyId, orderId })}
          />
        )}
      </>
    );

  return (
    <Sheet
      visible
      dropsText
      title={order ? t('issues.new.about', { number: order.number }) : t('issues.new.title')}
      onClose={onClose}
      footer={<Button label={t('issues.new.save')} busy={busy} onPress={save} />}
    >
      <FormField
        control={form.control}
        name="subject"
        label={t('issues.new.subject')}
        placeholder={t('issues.new.subjectExample')}
        autoFocus
        onSubmitEditing={save}
      />
      {!order && <QueryState query={links}>{partyFields}</QueryState>}
    </Sheet>
  );
}
