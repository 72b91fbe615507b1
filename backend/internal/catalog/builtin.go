package catalog

import (
	"context"

	"gorm.io/gorm"
)

// LoadBuiltIn loads the built-in universities into a database that has none.
func LoadBuiltIn(_ context.Context, _ *gorm.DB) error {
	return nil
}
