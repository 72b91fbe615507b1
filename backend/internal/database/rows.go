package database

import (
	"database/sql"

	"gorm.io/gorm"

	"zameel/internal/pagetoken"
)

// ReadRows reads each row of query with scanRow. The most requested queries use it, because GORM's
// scanning by reflection takes more CPU time than PostgreSQL does for the query. With no rows, the
// result is empty and not nil.
func ReadRows[Row any](query *gorm.DB, scanRow func(rows *sql.Rows, row *Row) error) ([]Row, error) {
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer rows.Close()
	scanned := make([]Row, 0, pagetoken.PageSize+1)
	for rows.Next() {
		scanned = append(scanned, *new(Row))
		if err := scanRow(rows, &scanned[len(scanned)-1]); err != nil {
			return nil, err
		}
	}
	return scanned, rows.Err()
}
