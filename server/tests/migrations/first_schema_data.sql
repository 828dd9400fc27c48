-- Rows as revision 0000 stores them. Every later revision must keep them readable.
INSERT INTO fair (id, name, starts_at, ends_at, time_zone, venue, city, published,
                  has_recruiter_access)
VALUES ('00000000-0000-4000-8000-000000000001', 'Spring Fair', '2025-04-12T14:00Z',
        '2025-04-12T20:00Z', 'America/Chicago', 'Hall B', 'Austin', true, true);

INSERT INTO exhibitor (id, fair_id, revision, is_deleted, name, type, description, city, state,
                       grade_levels, subjects, regions, incentives, updated_at)
VALUES ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000001', 1, false,
        'Cedar Ridge ISD', 'district', '', 'Austin', 'TX', '{Middle}', '{Math}', '{}', '{}',
        '2025-04-01T00:00Z');

INSERT INTO user_account (id, email, role, display_name, created_at)
VALUES ('00000000-0000-4000-8000-000000000003', 'maya@example.org', 'seeker', 'Maya Chen',
        '2025-04-01T00:00Z');

INSERT INTO seeker_profile (user_id, profile_code, cert_area, grade_prefs)
VALUES ('00000000-0000-4000-8000-000000000003', 'K7M2QX', 'Math', '{Middle}');

INSERT INTO note (id, user_id, exhibitor_id, text, replaced_texts, revision, text_revision,
                  updated_at)
VALUES ('00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000003',
        '00000000-0000-4000-8000-000000000002', 'Ask about mentoring', '{}', 1, 1,
        '2025-04-12T15:00Z');

INSERT INTO revision_counter (scope_id, revision)
VALUES ('00000000-0000-4000-8000-000000000001', 1), ('00000000-0000-4000-8000-000000000003', 1);
