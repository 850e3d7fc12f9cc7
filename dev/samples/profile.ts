import type {TestEnvironment} from '../testing/environment';
import {improvedReport, medicineTopics} from './progressReports';
import {createSampleHistory} from './ratingHistory';
import {createSampleRatings, createSampleStreak, sampleLevel} from './ratings';

/** Gives the account a level, ratings, a streak, a History graph and a Medicine report. */
export function addSampleProfile({account}: TestEnvironment): void {
  Object.assign(account.user, sampleLevel);
  account.ratings = {
    categoryRatings: createSampleRatings(),
    streak: createSampleStreak(),
    histories: {history: createSampleHistory(1262, 46)},
    reports: {medicine_and_health: improvedReport},
    topics: {medicine_and_health: medicineTopics},
  };
}
