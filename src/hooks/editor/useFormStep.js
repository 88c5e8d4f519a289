import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import useAction from '../useAction.js';
import { useForm } from './formContext.js';

/**
 * Wraps `runStep`, which reads the stored draft, in an action that saves the form first. If `getProblems(state)`
 * returns any problem, the action shows all of them and scrolls to the first instead of calling `runStep`.
 */
export default function useFormStep(runStep, getProblems = () => []) {
  const { t } = useTranslation();
  const form = useForm();
  const { anchors } = form;
  const [scrollTarget, setScrollTarget] = useState(null);

  // Errors add text and expand collapsed rows, so the target is measured in the frame after they render.
  useEffect(() => {
    if (!scrollTarget) return undefined;
    const frameId = requestAnimationFrame(() => anchors.scrollTo(scrollTarget));
    return () => cancelAnimationFrame(frameId);
  }, [anchors, scrollTarget]);

  async function showProblems(problems) {
    // KeyboardAwareScrollView can set the scroll offset while the keyboard closes, which would cancel the scroll.
    await Promise.all([KeyboardController.dismiss(), form.check(problems.map(({ path }) => path))]);
    setScrollTarget(problems[0]);
    AccessibilityInfo.announceForAccessibility(t(`validation.${problems[0].message}`));
  }

  return useAction(async (...args) => {
    Keyboard.dismiss();
    form.setState({ activePath: null });
    const isSaved = await form.settle();
    if (!isSaved) return undefined;
    const problems = getProblems(form.getState());
    return problems.length > 0 ? showProblems(problems) : runStep(...args);
  });
}
