import { create } from 'zustand';

/** The rider's latest location report, and whether the device fails to give a location although permitted. */
export const useRiderLocationStore = create(() => ({ report: null, isUnavailable: false }));
