/** A view that understands the style from `useEasing`. */
export { AnimatedView as EasingView } from "./animated-view";
