import { useFormSlice } from '../../hooks/editor/formContext.js';

/** Mounts its children only while the field at `path` is the one being typed in, so idle fields run no queries. */
export default function WhileTyping({ path, children }) {
  return useFormSlice(({ activePath }) => activePath === path) ? children : null;
}
