// Under a card, the navigator gives the covered screen `display: none`. Its lists then measure
// every row as nothing and mount them all. This pair hides the screen and keeps its layout.
export const PUSH_PRESENTATION = "transparentModal";
export const COVERED_STYLE = { contentVisibility: "hidden" };

export const CAN_PEEK_AT_COVERED = false;
