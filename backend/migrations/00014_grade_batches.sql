-- +goose Up
-- A grade belongs to at most one batch of five, ever, and the grade facet counts a batch only while all
-- five are visible and unchanged. Two distributions therefore differ by whole batches, never by one grade.
CREATE TABLE review_grades (
    -- No foreign key: a deleted review's row must last until its batch is subtracted, at commit.
    review_id  uuid PRIMARY KEY,
    target_id  uuid NOT NULL,
    -- NULL once the author has changed or removed a batched letter.
    letter     text,
    is_visible boolean NOT NULL,
    -- NULL while the target has fewer than five grades without a batch.
    batch_id   uuid
);
CREATE INDEX review_grades_batch ON review_grades (batch_id) WHERE batch_id IS NOT NULL;
CREATE INDEX review_grades_unbatched ON review_grades (target_id) WHERE batch_id IS NULL;

-- +goose StatementBegin
-- Adds the complete batches among batch_ids to the grade facet with weight 1, or subtracts them with -1.
CREATE FUNCTION count_grade_batches(batch_ids uuid[], weight integer) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO facet_stats AS stats
    SELECT target_id, 'grade', letter, sum(weight), 0, 0, 0
    FROM (
        SELECT target_id, letter, count(*) OVER (PARTITION BY batch_id) AS member_count
        FROM unnest(batch_ids) batch_id JOIN review_grades USING (batch_id)
        WHERE is_visible AND letter IS NOT NULL
    ) members
    WHERE member_count = 5
    GROUP BY target_id, letter
    ON CONFLICT (target_id, facet, value) DO UPDATE SET review_count = stats.review_count + excluded.review_count;
END $$;

-- Makes a batch of each five unbatched grades of a target, and returns the new batch IDs.
CREATE FUNCTION create_grade_batches(target_ids uuid[]) RETURNS uuid[] LANGUAGE plpgsql AS $$
DECLARE
    batch_ids uuid[];
BEGIN
    WITH batches AS (
        SELECT gen_random_uuid() AS id, array_agg(review_id) AS member_ids
        FROM (
            SELECT review_id, target_id, (row_number() OVER (PARTITION BY target_id) - 1) / 5 AS batch_number
            FROM unnest(target_ids) target_id JOIN review_grades USING (target_id)
            WHERE batch_id IS NULL
        ) unbatched
        GROUP BY target_id, batch_number HAVING count(*) = 5
    ), members AS (
        UPDATE review_grades SET batch_id = batches.id FROM batches, unnest(member_ids) member_id WHERE review_id = member_id
    )
    SELECT array_agg(id) INTO batch_ids FROM batches;
    RETURN batch_ids;
END $$;

-- Brings review_grades and the grade facet up to date with the reviews that were written or deleted.
CREATE FUNCTION update_grade_batches(review_ids uuid[]) RETURNS void LANGUAGE plpgsql AS $$
DECLARE
    batch_ids uuid[] := ARRAY(SELECT DISTINCT batch_id FROM review_grades WHERE review_id = ANY (review_ids) AND batch_id IS NOT NULL);
    target_ids uuid[] := ARRAY(SELECT DISTINCT target_id FROM reviews WHERE id = ANY (review_ids) AND grade IS NOT NULL);
BEGIN
    PERFORM count_grade_batches(batch_ids, -1);
    DELETE FROM review_grades
    WHERE review_id = ANY (review_ids) AND (batch_id IS NULL OR (SELECT id FROM reviews WHERE id = review_id) IS NULL);
    UPDATE review_grades
    SET (target_id, is_visible, letter) = (
        SELECT reviews.target_id, status = 'visible', CASE letter WHEN left(grade, 1) THEN letter END FROM reviews WHERE id = review_id)
    WHERE review_id = ANY (review_ids);
    INSERT INTO review_grades (review_id, target_id, letter, is_visible)
    SELECT id, target_id, left(grade, 1), true FROM reviews WHERE id = ANY (review_ids) AND grade IS NOT NULL AND status = 'visible'
    ON CONFLICT DO NOTHING;
    PERFORM count_grade_batches(batch_ids || create_grade_batches(target_ids), 1);
END $$;
-- +goose StatementEnd
