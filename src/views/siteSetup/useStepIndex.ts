import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** After the first step, every way of going back returns to the previous step. */
export function useStepIndex() {
  const navigation = useNavigation();
  const [stepIndex, setStepIndex] = useState(0);

  usePreventRemove(stepIndex > 0, ({ data: { action } }) => {
    // The next screen replaces the form once it is saved.
    if (action.type === 'REPLACE') navigation.dispatch(action);
    else setStepIndex(stepIndex - 1);
  });

  return { stepIndex, showNextStep: () => setStepIndex(stepIndex + 1) };
}
