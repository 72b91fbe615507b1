package deletion

// exportQueries selects each kind of record in an export. The columns are named, so that an export
// gains no other user's data when a table gains a column.
var exportQueries = map[string]string{
	"sessions":    `SELECT expires_at FROM sessions WHERE user_id = @userID ORDER BY expires_at`,
	"identifiers": `SELECT google_subject, push_token, push_platform FROM users WHERE id = @userID`,
	"blockedUsers": `
		SELECT blocked_id, display_name, blocks.created_at
		FROM blocks JOIN users ON users.id = blocked_id WHERE blocker_id = @userID ORDER BY blocks.created_at`,

	"suggestions": `
		SELECT id, type, university_id, name, name_ar, code, department, status
		FROM entries WHERE suggested_by_id = @userID ORDER BY type, name`,
	"corrections": `
		SELECT id, target_type, target_id, changes, note, status, created_at
		FROM corrections WHERE author_id = @userID ORDER BY created_at`,
	"reviews": `
		SELECT id, target_type, target_id, (SELECT name FROM entries WHERE entries.id = target_id) AS target_name,
			scores, text, course_id, term, grade, would_take_again, tags, is_verified, status, created_at, updated_at
		FROM reviews WHERE author_id = @userID ORDER BY created_at`,
	"deletedReviews": `SELECT id, target_id, status FROM deleted_reviews WHERE author_id = @userID ORDER BY id`,
	"helpfulVotes":   `SELECT review_id FROM helpful_votes WHERE user_id = @userID ORDER BY review_id`,
	"savedEntries": `
		SELECT target_type, target_id, (SELECT name FROM entries WHERE entries.id = target_id) AS target_name, created_at
		FROM saved_entries WHERE user_id = @userID ORDER BY created_at`,

	"gpaRecords": `SELECT terms, starting, target FROM gpa_records WHERE user_id = @userID`,

	"uploads": `SELECT '/uploads/' || id AS url, item_id, created_at FROM uploads WHERE owner_id = @userID ORDER BY created_at`,
	"posts": `
		SELECT id, university_id, type, text, link, image_urls, poll_options, poll_closes_at, status, created_at
		FROM posts WHERE author_id = @userID ORDER BY created_at`,
	"comments": `SELECT id, post_id, text, status, created_at FROM comments WHERE author_id = @userID ORDER BY created_at`,
	"likes":    `SELECT post_id FROM likes WHERE user_id = @userID ORDER BY post_id`,
	"votes":    `SELECT post_id, option_index FROM votes WHERE user_id = @userID ORDER BY post_id`,

	"listings": `
		SELECT id, university_id, title, author, isbn, course_code, description, condition, price, currency, photo_urls,
			status, is_hidden, sold_at, created_at, updated_at
		FROM listings WHERE seller_id = @userID ORDER BY created_at`,
	"chats": `
		SELECT id, listing_id, CASE member_id WHEN buyer_id THEN 'buyer' ELSE 'seller' END AS role, last_message_at
		FROM chat_memberships WHERE member_id = @userID ORDER BY last_message_at`,
	"messages":     `SELECT id, chat_id, text, status, sent_at FROM messages WHERE sender_id = @userID ORDER BY chat_id, sequence`,
	"purchases":    `SELECT chat_id, rating FROM sales WHERE buyer_id = @userID ORDER BY chat_id`,
	"sellerTotals": `SELECT sale_count, rating_count, rating FROM seller_stats WHERE seller_id = @userID`,

	"notifications": `
		SELECT id, kind, target_type, target_id, is_read, created_at FROM notifications WHERE user_id = @userID ORDER BY created_at`,

	"reports": `
		SELECT target_type, target_id, reason, note, status, created_at
		FROM reports JOIN moderation_cases USING (target_id) WHERE reporter_id = @userID ORDER BY created_at`,
	"moderationDecisions": `SELECT action, target_type, target_id, created_at FROM decisions WHERE owner_id = @userID ORDER BY sequence`,

	"assistantTurns": `SELECT id, role, text, created_at FROM assistant_turns WHERE user_id = @userID ORDER BY sequence`,
	"assistantUsage": `SELECT date, question_count FROM assistant_usages WHERE user_id = @userID`,
}
