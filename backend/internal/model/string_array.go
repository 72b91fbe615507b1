package model

import (
	"database/sql/driver"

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

// GormDataType tells GORM that the slice is one column, not an association.
func (StringArray) GormDataType() string {
	return "text[]"
}
