import {useStore} from 'jotai';
import {useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {View} from 'react-native';

import {filtersAtom} from '@/atoms/filtersAtom';
import {Button} from '@/components/Button';
import {Notice} from '@/components/Notice';
import {Screen} from '@/components/Screen';
import {ScrollContent} from '@/components/ScrollContent';
import {SectionBand} from '@/components/SectionBand';
import {SwitchRow} from '@/components/SwitchRow';
import {Field} from '@/components/form/Field';
import {SubmitError} from '@/components/form/SubmitError';
import {NeedsChecklist} from '@/components/needs/NeedsChecklist';
import {RadiusPicker} from '@/components/needs/RadiusPicker';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useToast} from '@/hooks/useToast';
import {LeaveDraftGuard} from '@/modals/LeaveDraftGuard';
import {type ProfileFilters, getProfileFilters} from '@/session/profileFilters';
import {useProfile} from '@/session/useSession';
import {useUpdateProfile} from '@/session/useUpdateProfile';

/** Edits a member's profile, or a visitor's filters for this launch. */
export function EditNeedsScreen() {
  const profile = useProfile();
  const store = useStore();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const update = useUpdateProfile();
  const [isFinished, setIsFinished] = useState(false);
  const {control, handleSubmit, formState} = useForm<ProfileFilters>({
    defaultValues: profile ? getProfileFilters(profile) : store.get(filtersAtom),
  });

  function applyFilters(values: ProfileFilters, message: string) {
    store.set(filtersAtom, filters => ({...filters, ...values}));
    showToast(message);
    setIsFinished(true);
  }

  const saveNeeds = handleSubmit(values => {
    if (!profile) {
      applyFilters(values, 'Your needs are set');
      return;
    }
    const {criteriaIds, radiusKm: defaultRadiusKm, certifiedOnly} = values;
    update.mutate(
      {criteriaIds, defaultRadiusKm, certifiedOnly},
      {onSuccess: () => applyFilters(values, 'Profile saved')},
    );
  });

  return (
    <Screen
      title="My needs"
      footer={
        <>
          {profile && <SubmitError error={update.error} />}
          <Button
            label={profile ? 'Save profile' : 'Use these needs'}
            isDisabled={profile !== null && !isOnline}
            isLoading={update.isPending}
            onPress={saveNeeds}
          />
        </>
      }>
      <ScrollContent className="gap-5 px-5 pt-1">
        <Notice
          icon={profile ? 'lock-outline' : 'timer-sand'}
          message={
            profile
              ? 'Only you can see your needs. We use them to rank places for you.'
              : 'Your needs last until you close Waywell. Sign in to keep them.'
          }
        />
        <Controller
          control={control}
          name="criteriaIds"
          render={({field}) => (
            <NeedsChecklist selectedIds={field.value} onChange={field.onChange} hasDescriptions />
          )}
        />
        <View className="-mx-5 -mt-2">
          <SectionBand />
        </View>
        <View className="gap-4">
          <Controller
            control={control}
            name="radiusKm"
            render={({field}) => (
              <Field label="Default distance">
                <RadiusPicker value={field.value} onChange={field.onChange} />
              </Field>
            )}
          />
          <Controller
            control={control}
            name="certifiedOnly"
            render={({field}) => (
              <SwitchRow
                label="Certified only"
                description="Show only places whose information Waywell vouches for."
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </View>
      </ScrollContent>
      <LeaveDraftGuard hasDraft={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
}
