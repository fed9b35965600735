/** Both clients add these to their i18next resources. */
export const serviceRequestLabels = {} as const;
