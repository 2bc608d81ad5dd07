/** Whether a rider holds the device on this route, and so must see nothing else of the business. */
export function isRiderFacingRoute(routeName: string | undefined): boolean {
  return routeName === "SignWaiver";
}
