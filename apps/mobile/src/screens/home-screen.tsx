import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SignedInOnly } from '@/components/account/signed-in-only';
import { StoreOpening } from '@/components/care/store-opening';
import { Button } from '@/components/controls/button';
import { TabHeader } from '@/components/controls/headers';
import { IconButton } from '@/components/controls/icon-button';
import { Page } from '@/components/controls/page';
import { StatePanel } from '@/components/controls/state-panel';
import { HomeSummary } from '@/components/pets/home-summary';
import { PetCard } from '@/components/pets/pet-card';
import { RenameHomeSheet } from '@/components/pets/rename-home-sheet';
import { SPACE } from '@/design/metrics';
import { useGuardedPress } from '@/hooks/use-guarded-press';
import { useNow } from '@/hooks/use-now';
import { refreshCare, useCare } from '@/stores/care-store';

const PAGE_SIZE = 20;

function PetList(): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const pets = useCare((state) => state.pets);
  const known = useCare((state) => state.known);
  const pull = useGuardedPress(refreshCare);
  const [shown, setShown] = useState(PAGE_SIZE);
  if (pets.length === 0)
    return known ? (
      <StatePanel icon="pet" title={t('pets.first')} message={t('pets.firstMessage')} />
    ) : (
      <StoreOpening />
    );
  return (
    <FlashList
      data={pets.slice(0, shown)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <PetCard pet={item} now={now} />}
      contentContainerStyle={styles.list}
      // Otherwise a new pet would arrive out of sight, above the first card.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={pull.pending}
      onRefresh={pull.press}
      onEndReached={() => setShown(Math.min(shown, pets.length) + PAGE_SIZE)}
      ListHeaderComponent={HomeSummary}
    />
  );
}

export default function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const name = useCare(({ home }) => home.name);
  const isReady = useCare(({ phase }) => phase === 'ready');
  const [isRenaming, setRenaming] = useState(false);
  const rename = isReady && (
    <IconButton icon="edit" label={t('pets.rename')} onPress={() => setRenaming(true)} />
  );
  return (
    <Page
      inTab
      scroll={false}
      header={<TabHeader title={name || t('pets.myHome')} trailing={rename} />}
      footer={
        isReady ? (
          <Button icon="add" label={t('pets.add')} onPress={() => router.push('/pets/new')} />
        ) : undefined
      }
    >
      <SignedInOnly icon="pet" title={t('careItems.guestTitle')} message={t('careItems.guestMessage')}>
        <PetList />
      </SignedInOnly>
      {isRenaming && <RenameHomeSheet name={name} onClose={() => setRenaming(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.lg } });
