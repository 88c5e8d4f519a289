import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import useAction from '../useAction.js';
import { useForm } from './formContext.js';

const nextFrame = () => new Promise(requestAnimationFrame);

/**
 * An action that works on the stored draft, so it runs only once everything is saved. If `problemsOf(state)` names
 * anything, the form shows it all and scrolls to the first instead.
 */
export default function useFormStep(step, problemsOf = () => []) {
  const { t } = useTranslation();
  const form = useForm();

  async function pointOut(problems) {
    await form.check(problems.map(({ path }) => path));
    await nextFrame();
    form.anchors.scrollTo(problems[0]);
    AccessibilityInfo.announceForAccessibility(t(`validation.${problems[0].message}`));
  }

  return useAction(async (...args) => {
    Keyboard.dismiss();
    form.setState({ activePath: null });
    if (!(await form.settle())) return undefined;
    const problems = problemsOf(form.getState());
    return problems.length > 0 ? pointOut(problems) : step(...args);
  });
}
