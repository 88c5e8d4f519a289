import { foldText } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import useServiceQuery from '../useServiceQuery.js';
import useServices from '../useServices.js';
import { useForm, useFormSlice } from './formContext.js';

/** Who can be ticked: the roster without the technician, plus anyone on this report who has since left it. */
export default function useColleagues() {
  const services = useServices();
  const form = useForm();
  const { companyId } = form;
  const chosen = useFormSlice(({ values }) => values.colleagues);
  const ownName = useFormSlice(({ savedValues }) => savedValues.technicianName);
  const roster = useServiceQuery(['roster', companyId], ({ colleagues }) => colleagues.list(companyId)).data ?? [];

  const isAmong = (people, { id }) => people.some((person) => person.id === id);
  const isOwn = (name) => foldText(name) === foldText(ownName);
  const others = roster.filter(({ isSelf, fullName }) => !isSelf && !isOwn(fullName));

  function setChosen({ id, fullName }, isChosen) {
    const rest = form.getState().values.colleagues.filter((colleague) => colleague.id !== id);
    form.set('colleagues', isChosen ? [...rest, { id, fullName }] : rest);
  }

  return {
    people: [...others, ...chosen.filter((person) => !isAmong(others, person))].map((person) => ({
      ...person,
      isChosen: isAmong(chosen, person),
    })),
    setChosen,

    async add(name) {
      if (isOwn(name)) throw new AppError('editor.colleagues.self');
      setChosen(await services.colleagues.add(companyId, name), true);
    },
  };
}
