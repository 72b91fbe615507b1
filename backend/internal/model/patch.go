package model

// SetIfPresent copies one field of a PATCH body to a row; a nil value leaves the field unchanged.
func SetIfPresent[Value any](field *Value, value *Value) {
	if value != nil {
		*field = *value
	}
}
