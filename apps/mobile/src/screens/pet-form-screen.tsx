import { type PetFields, petFormSchema, petFormValues } from '@petcare/domain/care/forms';
import type { Pet } from '@petcare/domain/care/records';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AbsentRecordPage } from '@/components/care/absent-record-page';
import { useCareWrite } from '@/components/care/use-care-write';
import { Button } from '@/components/controls/button';
import { BackHeader } from '@/components/controls/headers';
import { IconButton } from '@/components/controls/icon-button';
import { Page } from '@/components/controls/page';
import { useConfirm } from '@/components/controls/use-confirm';
import { useDiscardGuard } from '@/components/controls/use-discard-guard';
import { PetInputs } from '@/components/pets/pet-inputs';
import { useNow } from '@/hooks/use-now';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { goBack } from '@/navigation/go-back';
import { care, useCare } from '@/stores/care-store';
import { offerReminders } from '@/stores/reminder-store';
import { showToast } from '@/stores/toast-store';

function PetEditor({ pet }: { pet: Pet | undefined }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { control, handleSubmit, formState } = useSchemaForm(petFormSchema(now), petFormValues(pet, now));
  const { isDirty } = formState;
  const guard = useDiscardGuard(isDirty);
  const { confirm, dialog } = useConfirm();
  const { write, failureNotice } = useCareWrite();
  const parent = pet ? (`/pets/${pet.id}` as const) : '/home';
  const showFailure = (): void => showToast(t('careItems.saveFailed'));

  async function offerSchedule(id: string, name: string): Promise<void> {
    const question = {
      title: t('pets.scheduleTitle', { name }),
      message: t('careItems.vetNote'),
      confirmLabel: t('pets.schedule'),
      cancelLabel: t('pets.notNow'),
    };
    if (!(await confirm(question))) return;
    // The pet is stored by now, so a failure must not keep the form open for a second copy.
    await care.generateSchedule(id).catch(showFailure);
    void offerReminders().catch(() => {});
  }

  async function save(fields: PetFields): Promise<void> {
    // An untouched form must not write over what another device changed meanwhile.
    const id = pet && !isDirty ? pet.id : await care.savePet(fields, pet?.id);
    const scheduleChanged = fields.species !== pet?.species || fields.birthDate !== pet.birthDate;
    if (fields.species !== 'other' && scheduleChanged) await offerSchedule(id, fields.name);
    guard.release();
    goBack(parent);
  }

  async function remove({ id, name }: Pet): Promise<void> {
    const question = {
      title: t('pets.deleteTitle', { name }),
      message: t('pets.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await care.deletePet(id);
    showToast(t('pets.deleted', { name }), {
      label: t('common.undo'),
      onPress: () => care.restorePet(id).catch(showFailure),
    });
    guard.release();
    router.dismissTo('/home');
  }

  const deleteButton = pet && (
    <IconButton
      icon="delete"
      color="error"
      label={t('common.delete')}
      onPress={() => write(() => remove(pet))}
    />
  );
  return (
    <Page
      header={
        <BackHeader title={t(pet ? 'pets.edit' : 'pets.add')} parent={parent} trailing={deleteButton} />
      }
      footer={
        <>
          {failureNotice}
          <Button label={t('common.save')} onPress={() => write(handleSubmit(save))} />
        </>
      }
    >
      <PetInputs control={control} />
      {dialog}
      {guard.dialog}
    </Page>
  );
}

export default function PetFormScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const pet = useCare(({ pets }) => pets.find((candidate) => candidate.id === id));
  const isReady = useCare(({ phase }) => phase === 'ready');
  return (id ? pet : isReady) ? (
    <PetEditor key={id} pet={pet} />
  ) : (
    <AbsentRecordPage title={t(id ? 'pets.edit' : 'pets.add')} />
  );
}
