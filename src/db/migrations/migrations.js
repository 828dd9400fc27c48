// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_initial.sql';
import m0001 from './0001_cover_exhibitor_search.sql';
import m0002 from './0002_add_unconfirmed_note_text.sql';
import m0003 from './0003_add_exhibitor_subject_names.sql';
import m0004 from './0004_add_revisions_logos_and_field_timestamps.sql';
import m0005 from './0005_add_top_choices_and_stop_numbers.sql';
import m0006 from './0006_add_discarded_note_texts.sql';
import m0007 from './0007_merge_assessment_fields.sql';
import m0008 from './0008_add_interviews.sql';
import m0009 from './0009_add_tip_audience.sql';
import m0010 from './0010_add_interview_and_favorite_changes.sql';
import m0011 from './0011_add_candidate_schedules_and_offer_defaults.sql';
import m0012 from './0012_send_emptied_profile_fields.sql';
import m0013 from './0013_cover_best_match_search.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004,
m0005,
m0006,
m0007,
m0008,
m0009,
m0010,
m0011,
m0012,
m0013
    }
  }
  