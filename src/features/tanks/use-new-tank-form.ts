import { useSavingForm, type SavingForm } from '@/components/form/use-saving-form';
import { newId } from '@/platform/ids';
import { useAppDispatch, useSave } from '@/store/hooks';
import { chooseTank } from '@/store/log-actions';

import { addTank } from './tank-changes';
import {
  defaultUsableText,
  tankFormSchema,
  typedTank,
  type CleanTank,
  type TypedTank,
} from './tank-form';

type Options = { zip?: string; after?: () => void };

export function useNewTankForm({ zip, after }: Options): SavingForm<TypedTank, CleanTank> {
  const save = useSave();
  const dispatch = useAppDispatch();
  return useSavingForm({
    schema: tankFormSchema,
    defaults: typedTank(undefined, zip),
    after,
    async save(clean) {
      const id = newId();
      const { fuel, usableFraction } = clean.fields;
      const saidWhatFullIs = usableFraction !== Number(defaultUsableText(fuel)) / 100;
      await save(addTank(id, clean, saidWhatFullIs));
      dispatch(chooseTank(id));
      return true;
    },
  });
}
