package model

import (
	"database/sql/driver"

	"github.com/jackc/pgx/v5/pgtype"
	"github.com/lib/pq"
)

// StringArray maps a text[] or uuid[] value. A nil slice is stored as an empty array.
type StringArray []string

// Scan implements sql.Scanner.
func (array *StringArray) Scan(source any) error {
	return (*pq.StringArray)(array).Scan(source)
}

// Value implements driver.Valuer.
func (array StringArray) Value() (driver.Value, error) {
	if array == nil {
		return "{}", nil
	}
	return pq.StringArray(array).Value()
}

// Dimensions is part of pgtype.ArrayGetter, with which pgx encodes a text[] parameter without parsing the result of Value.
func (array StringArray) Dimensions() []pgtype.ArrayDimension {
	return []pgtype.ArrayDimension{{Length: int32(len(array)), LowerBound: 1}} //nolint:gosec // PostgreSQL's arrays are shorter.
}

// Index is part of pgtype.ArrayGetter.
func (array StringArray) Index(index int) any { return array[index] }

// IndexType is part of pgtype.ArrayGetter.
func (StringArray) IndexType() any { return "" }

// GormDataType tells GORM that the slice is one column, not an association.
func (StringArray) GormDataType() string {
	return "text[]"
}
