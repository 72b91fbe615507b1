-- Gives each list 3,000 rows. One row in 100 is rare: it has the value that the filters ask for.
-- Blank lines separate the statements.

CREATE TABLE numbers AS
SELECT number, gen_random_uuid() AS id, number % 100 = 0 AS is_rare, now() - number * interval '1 min' AS created_at
FROM generate_series(1, 3000) number;

INSERT INTO users (id, email) SELECT id, number || '@example.org' FROM numbers;

INSERT INTO professors (id, university_id, name, department, status)
SELECT gen_random_uuid(), @university, 'Professor ' || number, CASE WHEN is_rare THEN 'Law' ELSE 'Art' END, 'approved' FROM numbers;

INSERT INTO professors (id, university_id, name, status, created_at)
SELECT gen_random_uuid(), @university, 'Suggested ' || number, 'pending', created_at FROM numbers;

INSERT INTO courses (id, university_id, code, code_key, title, status)
SELECT gen_random_uuid(), @university, prefix || number, lower(prefix) || number, 'Course', 'approved'
FROM numbers, LATERAL (SELECT CASE WHEN is_rare THEN 'LAW' ELSE 'ART' END AS prefix) codes;

INSERT INTO reviews (id, author_id, target_type, target_id, scores, text, course_id, is_verified, helpful_count, status, created_at, updated_at)
SELECT id, id, 'professor', @professor, jsonb_build_object('quality', 1 + number % 3), '',
       CASE WHEN is_rare THEN CAST(@course AS uuid) END, is_rare, number % 7, 'visible', created_at, created_at
FROM numbers;

INSERT INTO reviews (id, author_id, target_type, target_id, scores, text, status, created_at, updated_at)
SELECT gen_random_uuid(), @viewer, 'professor', id, '{"quality": 3}', '', 'visible', created_at, created_at
FROM professors WHERE status = 'approved';

INSERT INTO posts (id, author_id, university_id, type, text, status, created_at)
SELECT id, CASE WHEN is_rare THEN @viewer ELSE id END, CAST(CASE WHEN is_rare THEN @smallUniversity ELSE @university END AS uuid),
       'update', '', 'visible', created_at
FROM numbers;

INSERT INTO comments (id, post_id, author_id, text, status, created_at) SELECT id, @post, id, '', 'visible', created_at FROM numbers;

INSERT INTO listings (id, seller_id, university_id, title, course_code_key, condition, price, currency, search_terms, status, created_at, updated_at)
SELECT id, CASE WHEN is_rare THEN @viewer ELSE id END, CAST(CASE WHEN number % 100 = 1 THEN @smallUniversity ELSE @university END AS uuid),
       '', CASE WHEN is_rare THEN 'math244' ELSE 'art1' END, (ARRAY['new', 'like_new', 'good', 'fair'])[1 + number % 4], number % 10,
       CASE WHEN is_rare THEN 'KWD' ELSE 'SAR' END, CAST(CASE WHEN is_rare THEN 'calculus' ELSE 'drawing' END AS tsvector),
       'active', created_at, created_at
FROM numbers;

INSERT INTO chats (id, listing_id, buyer_id, seller_id, last_sequence, last_message_at)
SELECT id, id, id, @viewer, 1, created_at FROM numbers;

INSERT INTO messages (id, chat_id, sequence, text, sent_at) SELECT id, @chat, number, '', created_at FROM numbers;

UPDATE chats SET last_sequence = 3000 WHERE id = @chat;

INSERT INTO notifications (id, user_id, kind, actor_id, subject_type, subject_id, target_type, target_id, created_at)
SELECT id, @viewer, 'comment', id, 'comment', id, 'post', @post, created_at FROM numbers;

INSERT INTO blocks (blocker_id, blocked_id, created_at) SELECT @blocker, id, created_at FROM numbers;

INSERT INTO assistant_turns (id, user_id, role, text, created_at) SELECT id, @viewer, 'user', '', created_at FROM numbers;

INSERT INTO corrections (id, author_id, target_type, target_id, changes, status, created_at)
SELECT gen_random_uuid(), id, 'professor', @professor, '{}', CASE WHEN is_rare THEN 'open' ELSE 'rejected' END, created_at FROM numbers;

INSERT INTO moderation_cases (target_id, target_type, owner_id, queued_at)
SELECT id, 'post', id, CASE WHEN is_rare THEN created_at END FROM numbers;

INSERT INTO decisions (id, action, target_type, target_id, owner_id, is_automatic, subject_id, topic, is_current, created_at)
SELECT id, CASE WHEN is_rare THEN 'suspend' ELSE 'dismiss' END, 'user', id, id, false, id, 'status', true, created_at FROM numbers;

ANALYZE;
