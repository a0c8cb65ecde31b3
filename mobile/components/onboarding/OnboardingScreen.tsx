import { useState, type ReactElement } from 'react';
import { blankBusiness, TypedBusiness } from '@/components/organizations/businessForm';
import { useBackButton } from '@/hooks/useBackButton';
import { useZodForm } from '@/hooks/useZodForm';
import { BusinessStep } from './BusinessStep';
import { KindStep } from './KindStep';

/** Holds the form above both steps, so that going back to change the kind keeps what was typed. */
export function OnboardingScreen(): ReactElement {
  const form = useZodForm(TypedBusiness, blankBusiness());
  const [isKindChosen, setKindChosen] = useState(false);
  const back = (): void => setKindChosen(false);
  useBackButton(back, isKindChosen);

  if (isKindChosen) return <BusinessStep form={form} onBack={back} />;
  return (
    <KindStep
      onChoose={(kind) => {
        const { name, address } = form.getValues();
        form.reset({ ...blankBusiness(), kind, name, address });
        setKindChosen(true);
      }}
    />
  );
}
