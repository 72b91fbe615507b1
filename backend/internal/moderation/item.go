package moderation

import (
	"fmt"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"zameel/api"
	"zameel/internal/database"
)

// item is a locked row of a reportable type.
type item struct {
	Type        api.ModerationTargetType
	ID          string
	OwnerID     string
	IsHidden    bool
	ContentHash string
}

// itemTable describes a reportable type. Its SQL fragments refer to the row as `item`.
type itemTable struct {
	name        string
	ownerColumn string
	// contentColumns are the columns whose change counts as an edit.
	contentColumns string
	// visibility is nil for a type that cannot be hidden.
	visibility *visibilityColumn
	// readCondition is true when the user @viewer can read the row, unless it is hidden.
	readCondition string
	isAutoHidden  bool
	// isAnonymous means that moderators never learn the owner.
	isAnonymous bool
}

type visibilityColumn struct {
	name string
	// values maps isHidden to the SQL literal that stores it.
	values map[bool]string
}

var (
	statusColumn   = &visibilityColumn{"status", map[bool]string{true: "'hidden'", false: "'visible'"}}
	isHiddenColumn = &visibilityColumn{"is_hidden", map[bool]string{true: "true", false: "false"}}
)

var itemTables = map[api.ModerationTargetType]itemTable{
	api.ModerationTargetTypeReview: {
		name: "reviews", ownerColumn: "author_id", contentColumns: "text, scores, tags, term, would_take_again",
		visibility: statusColumn, isAutoHidden: true, isAnonymous: true,
		readCondition: "EXISTS (SELECT FROM entries WHERE id = item.target_id AND status = 'approved')",
	},
	api.ModerationTargetTypePost: {
		name: "posts", ownerColumn: "author_id", contentColumns: "text",
		visibility: statusColumn, isAutoHidden: true, readCondition: "true",
	},
	api.ModerationTargetTypeComment: {
		name: "comments", ownerColumn: "author_id", contentColumns: "text",
		visibility: statusColumn, isAutoHidden: true,
		readCondition: "EXISTS (SELECT FROM posts WHERE id = item.post_id AND (status = 'visible' OR author_id = @viewer))",
	},
	api.ModerationTargetTypeListing: {
		name: "listings", ownerColumn: "seller_id",
		contentColumns: "title, author, isbn, course_code, description, condition, price, currency, photo_urls",
		visibility:     isHiddenColumn, isAutoHidden: true, readCondition: "true",
	},
	api.ModerationTargetTypeMessage: {
		name: "messages", ownerColumn: "sender_id", contentColumns: "text", visibility: statusColumn,
		readCondition: "EXISTS (SELECT FROM chats WHERE id = item.chat_id AND @viewer IN (buyer_id, seller_id))",
	},
	api.ModerationTargetTypeUser: {name: "users", ownerColumn: "id", contentColumns: "display_name", readCondition: "true"},
	api.ModerationTargetTypeAssistantTurn: {
		name: "assistant_turns", ownerColumn: "user_id", contentColumns: "text", isAnonymous: true,
		readCondition: "user_id = @viewer AND role = 'assistant'",
	},
}

// lockItem serializes the reports, decisions and edits of one item. A message of a deleted
// account has no owner, and is not found.
func lockItem(tx *gorm.DB, targetType api.ModerationTargetType, id string) (item, error) {
	table := itemTables[targetType]
	isHidden := "false"
	if table.visibility != nil {
		isHidden = table.visibility.name + " = " + table.visibility.values[true]
	}
	var locked item
	err := tx.Table(table.name+" AS item").
		Select(fmt.Sprintf("id, %s AS owner_id, %s AS is_hidden, md5(ROW(%s)::text) AS content_hash",
			table.ownerColumn, isHidden, table.contentColumns)).
		Where("id = ? AND "+table.ownerColumn+" IS NOT NULL", id).
		Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Take(&locked).Error
	locked.Type = targetType
	return locked, database.MapNotFound(err, string(targetType))
}

// updateVisibility only sets the item's own column; triggers update averages and counts.
func updateVisibility(tx *gorm.DB, target item, isHidden bool) error {
	table := itemTables[target.Type]
	value := gorm.Expr(table.visibility.values[isHidden])
	return tx.Table(table.name).Where("id = ?", target.ID).Update(table.visibility.name, value).Error
}
