import { createContext, use } from "react";
import type { Scheme } from "./themes";

export const SchemeContext = createContext<Scheme>("light");

/** The theme that is showing, whether chosen or taken from the system. */
export function useScheme(): Scheme {
  return use(SchemeContext);
}
