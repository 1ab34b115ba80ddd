import { type ReactNode, useState } from 'react';

import { type Fleet, type FleetPerson, getErrorMessage, useAssignDriverMutation } from '@/api';
import { Button, ConfirmDialog, showToast } from '@/components';
import { useTranslation } from '@/locales';

import { getPersonName } from '../common/people';
import { DriverPicker } from '../common/pickers';
import { InviteSheet } from '../people/InviteSheet';

interface AssignmentTarget {
  vehicleIds: string[];
  /** One vehicle's nickname, or the number of vehicles. */
  label: string;
  /** The present driver of a single vehicle. */
  driverId?: string | null;
}

type Step = AssignmentTarget & ({ name: 'pick' | 'invite' } | ConfirmStep);

interface ConfirmStep {
  name: 'confirm';
  driver: FleetPerson | null;
}

interface Assignment {
  start: (target: AssignmentTarget) => void;
  overlays: ReactNode;
}

/** Picks or invites a driver for some vehicles, and confirms a change to several. */
export function useAssignment(fleet: Fleet, onAssigned?: () => void): Assignment {
  const { t } = useTranslation();
  const [step, setStep] = useState<Step>();
  const [assignDriver, { isLoading }] = useAssignDriverMutation();

  // A sheet also reports closing after it has moved on to the next step.
  function closeStep(name: Step['name']): void {
    setStep((current) => (current?.name === name ? undefined : current));
  }

  async function saveAssignment(
    { vehicleIds, label }: AssignmentTarget,
    driver: FleetPerson | null,
  ): Promise<void> {
    const driverAssignment = { vehicleIds, driverId: driver?.id ?? null };
    const { error } = await assignDriver({ fleetId: fleet.id, driverAssignment });
    closeStep('confirm');
    if (error) return showToast(getErrorMessage(error), 'error');
    if (driver) {
      const key = driver.status === 'active' ? 'fleet.assign.done' : 'fleet.assign.pending';
      showToast(t(key, { name: getPersonName(driver), vehicles: label }));
    } else {
      showToast(t('fleet.assign.removed', { vehicles: label }));
    }
    onAssigned?.();
  }

  function chooseDriver(target: AssignmentTarget, driver: FleetPerson | null): void {
    if (target.vehicleIds.length > 1) setStep({ ...target, name: 'confirm', driver });
    else if (target.driverId !== (driver?.id ?? null)) void saveAssignment(target, driver);
  }

  const overlays = step && (
    <>
      {step.name === 'pick' && (
        <DriverPicker
          fleetId={fleet.id}
          title={t('fleet.assign.title')}
          description={step.label}
          nullLabel={t('fleet.vehicles.noDriver')}
          nullIcon="steering-off"
          value={step.driverId}
          onChange={(driver) => chooseDriver(step, driver)}
          onClose={() => closeStep('pick')}
          footer={
            <Button
              label={t('fleet.assign.invite')}
              icon="account-plus-outline"
              variant="secondary"
              onPress={() => setStep({ ...step, name: 'invite' })}
            />
          }
        />
      )}
      {step.name === 'invite' && (
        <InviteSheet
          fleet={fleet}
          onDriverInvited={(driver) => chooseDriver(step, driver)}
          onClose={() => closeStep('invite')}
        />
      )}
      {step.name === 'confirm' && (
        <ConfirmDialog
          visible
          icon={step.driver ? 'steering' : 'steering-off'}
          title={t(step.driver ? 'fleet.assign.confirmTitle' : 'fleet.assign.confirmRemoveTitle', {
            name: step.driver ? getPersonName(step.driver) : '',
            vehicles: step.label,
          })}
          message={t('fleet.assign.confirmMessage')}
          confirmLabel={t(step.driver ? 'fleet.assign.confirm' : 'fleet.assign.confirmRemove')}
          loading={isLoading}
          onConfirm={() => saveAssignment(step, step.driver)}
          onCancel={() => closeStep('confirm')}
        />
      )}
    </>
  );

  return { start: (target) => setStep({ ...target, name: 'pick' }), overlays };
}
