package demo

import (
	"context"
	_ "embed"
	"encoding/csv"
	"errors"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"zameel/api"
	"zameel/internal/listing"
	"zameel/internal/model"
)

//go:embed listings.csv
var listingsCSV string

func (seeder *seeder) seedMarket(context.Context) error {
	records, err := csv.NewReader(strings.NewReader(listingsCSV)).ReadAll()
	if err != nil {
		return err
	}
	rows := make([]model.Listing, len(records)-1)
	for index, record := range records[1:] {
		if rows[index], err = seeder.buildListing(index, record); err != nil {
			return err
		}
	}
	return seeder.DB.Create(rows).Error
}

func (seeder *seeder) buildListing(index int, record []string) (model.Listing, error) {
	seller := map[string]model.User{
		"layla": seeder.layla, "omar": seeder.omar, "salma": seeder.salma,
		"student": seeder.students[index], "visitor": seeder.visitors[index%len(seeder.visitors)],
	}[record[0]]
	hoursAgo, hoursErr := strconv.Atoi(record[1])
	price, priceErr := strconv.ParseFloat(record[8], 64)
	row, err := listing.BuildRow(api.ListingInput{
		Title: record[3], Author: &record[4], Isbn: &record[5], CourseCode: &record[6],
		Condition: api.ListingCondition(record[7]), Description: &record[9],
		Price: price, Currency: map[string]string{seeder.palmCoast.ID: "SAR", seeder.cedarHills.ID: "JOD"}[*seller.UniversityID],
	})
	row.ID, row.SellerID, row.UniversityID, row.Status = uuid.NewString(), seller.ID, *seller.UniversityID, api.SaleStatus(record[2])
	row.CreatedAt = seeder.Now().Add(-time.Duration(hoursAgo) * time.Hour)
	row.UpdatedAt = row.CreatedAt
	if row.Status == api.SaleStatusSold {
		row.SoldAt = new(row.CreatedAt.Add(10 * 24 * time.Hour))
	}
	return row, errors.Join(hoursErr, priceErr, err)
}
