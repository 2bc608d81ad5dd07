/** Width over height of an ISO/IEC 7810 ID-1 card, such as a driver's license. */
export const ID_CARD_ASPECT_RATIO = 1.586;
