package catalog

import (
	"context"
	_ "embed"

	"gorm.io/gorm"

	"zameel/internal/catalogimport"
)

//go:embed data/universities.csv
var universitiesFile []byte

// LoadBuiltIn loads the built-in universities into a database that has none.
// Concurrent calls are safe, because imports are serialized and a repeated import adds nothing.
func LoadBuiltIn(ctx context.Context, db *gorm.DB) error {
	db = db.WithContext(ctx)
	var hasUniversities bool
	if err := db.Raw("SELECT EXISTS (SELECT FROM universities)").Scan(&hasUniversities).Error; err != nil || hasUniversities {
		return err
	}
	_, err := catalogimport.Importer{DB: db}.ImportUniversities(universitiesFile)
	return err
}
