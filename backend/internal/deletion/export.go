package deletion

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"strings"

	"gorm.io/gorm"

	"zameel/api"
	"zameel/internal/account"
	"zameel/internal/model"
)

const exportFormatVersion = 1

// ExportData returns everything that the viewer owns, read from one snapshot.
func (service *Service) ExportData(ctx context.Context, viewer *model.User) (api.DataExport, error) {
	export := api.DataExport{FormatVersion: exportFormatVersion, ExportedAt: service.Now(), Records: map[string][]map[string]any{}}
	err := service.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		for kind, query := range exportQueries {
			if export.Records[kind], err = listRecords(tx, query, viewer.ID); err != nil {
				return fmt.Errorf("export %s: %w", kind, err)
			}
		}
		export.Account, err = account.BuildProfile(tx, viewer)
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return export, err
}

// listRecords returns the rows of query as JSON objects with camelCase keys.
func listRecords(tx *gorm.DB, query, userID string) ([]map[string]any, error) {
	var rows []string
	if err := tx.Raw("SELECT to_json(record) FROM ("+query+") record", sql.Named("userID", userID)).Scan(&rows).Error; err != nil {
		return nil, err
	}
	records := make([]map[string]any, len(rows))
	for index, row := range rows {
		var columns map[string]json.RawMessage
		if err := json.Unmarshal([]byte(row), &columns); err != nil {
			return nil, err
		}
		records[index] = make(map[string]any, len(columns))
		for name, value := range columns {
			records[index][toCamelCase(name)] = value
		}
	}
	return records, nil
}

func toCamelCase(columnName string) string {
	words := strings.Split(columnName, "_")
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
