package database

import (
	"strconv"

	"gorm.io/gorm/clause"
)

// buildLiteralLimit writes LIMIT as a literal. With GORM's bound parameter PostgreSQL cannot
// cost a generic plan, and plans every list query again, which takes longer than running it.
func buildLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit, ok := limitClause.Expression.(clause.Limit)
	if !ok || limit.Limit == nil || *limit.Limit < 0 || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit)) // It writes to a strings.Builder, which cannot fail.
}
