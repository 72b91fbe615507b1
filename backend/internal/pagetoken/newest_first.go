package pagetoken

import (
	"time"

	"gorm.io/gorm"
)

// TimeCursor is the position in a list that is ordered by a timestamp and then by an ID.
type TimeCursor struct {
	CreatedAt time.Time
	ID        string
}

// NewestFirst is the descending order of a list by a timestamp column and then by an ID column.
type NewestFirst[Row any] struct {
	TimeColumn, IDColumn string
	// GetKey returns the values of the two columns in row.
	GetKey func(row Row) (timestamp time.Time, id string)
}

// LoadPage restricts query to the page that token names, and reads it with scanRows.
func (order NewestFirst[Row]) LoadPage(
	codec *Codec, token *string, query *gorm.DB, scanRows func(*gorm.DB) ([]Row, error),
) (rows []Row, nextPage *string, err error) {
	cursor, err := Decode[TimeCursor](codec, token)
	if err != nil {
		return nil, nil, err
	}
	if cursor != nil {
		query = query.Where("("+order.TimeColumn+", "+order.IDColumn+") < (?, ?)", cursor.CreatedAt, cursor.ID)
	}
	rows, err = scanRows(query.Order(order.TimeColumn + " DESC, " + order.IDColumn + " DESC").Limit(PageSize + 1))
	if err != nil {
		return nil, nil, err
	}
	return Paginate(codec, rows, func(lastRow Row) TimeCursor {
		timestamp, id := order.GetKey(lastRow)
		return TimeCursor{CreatedAt: timestamp, ID: id}
	})
}

// ScanRows reads the rows of query by column name. With no rows, the result is empty and not nil.
func ScanRows[Row any](query *gorm.DB) ([]Row, error) {
	rows := []Row{}
	err := query.Scan(&rows).Error
	return rows, err
}
