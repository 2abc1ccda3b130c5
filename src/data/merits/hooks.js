import { keepPreviousData } from '@tanstack/react-query';

import { useHorseCacheOptions } from '../horses/hooks';
import { useApiMutation, useApiQuery } from '../queryHooks';
import { queryKeys } from '../queryKeys';
import {
  calculateAssessmentTotals,
  deleteAssessment,
  deleteResult,
  listAssessments,
  listResults,
  saveAssessment,
  saveResult,
} from './endpoints';

function useMeritMutation({ horseId, sendRequest, queryKey, ...options }) {
  return useApiMutation({
    request: (api, variables) => sendRequest(api, horseId, variables),
    invalidatedKeys: [queryKey, queryKeys.feed],
    ...options,
  });
}

/** All of a horse's competition results, newest first. */
export function useResults(horseId) {
  return useApiQuery({
    ...useHorseCacheOptions(horseId),
    queryKey: queryKeys.horseResults(horseId),
    request: api => listResults(api, horseId),
  });
}

export const useSaveResult = options =>
  useMeritMutation({ sendRequest: saveResult, queryKey: queryKeys.results, ...options });

export const useDeleteResult = options =>
  useMeritMutation({ sendRequest: deleteResult, queryKey: queryKeys.results, ...options });

/** All of a horse's breeding assessments, newest first. */
export function useAssessments(horseId) {
  return useApiQuery({
    ...useHorseCacheOptions(horseId),
    queryKey: queryKeys.horseAssessments(horseId),
    request: api => listAssessments(api, horseId),
  });
}

export const useSaveAssessment = options =>
  useMeritMutation({ sendRequest: saveAssessment, queryKey: queryKeys.assessments, ...options });

export const useDeleteAssessment = options =>
  useMeritMutation({ sendRequest: deleteAssessment, queryKey: queryKeys.assessments, ...options });

/** The totals of unsaved `marks`. Only the server knows the weights and the rounding. */
export function useAssessmentTotals(marks) {
  return useApiQuery({
    queryKey: queryKeys.assessmentTotals(marks),
    request: api => calculateAssessmentTotals(api, marks),
    placeholderData: keepPreviousData,
  });
}
