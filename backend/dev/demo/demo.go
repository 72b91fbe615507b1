// Package demo fills a development database with fictional universities, people and content.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"

	"gorm.io/gorm"

	"zameel/internal/model"
	"zameel/internal/platform"
)

// seeder holds what the earlier steps created, for the later ones. Its DB is the transaction.
type seeder struct {
	platform.Dependencies
	random *rand.Rand

	// palmCoast has most of the content, in both languages; cedarHills has a little.
	palmCoast, cedarHills model.University
	// layla, omar and moderator are test logins at palmCoast; salma is one whose content is in Arabic.
	layla, omar, salma, moderator model.User
	// students are the other accounts at palmCoast; visitors are at cedarHills.
	students, visitors []model.User
}

// Load stores the demo data in one transaction, unless the database already has accounts.
func Load(ctx context.Context, dependencies platform.Dependencies) error {
	return dependencies.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var userCount int64
		if err := tx.Model(&model.User{}).Count(&userCount).Error; err != nil || userCount > 0 {
			return err
		}
		dependencies.DB = tx
		seeder := &seeder{Dependencies: dependencies, random: rand.New(rand.NewPCG(1, 1))}
		for index, seed := range []func(context.Context) error{
			seeder.seedUniversities,
			seeder.seedUsers,
			seeder.seedRatings,
			seeder.seedGpa,
			seeder.seedTimeline,
			seeder.seedMarket,
			seeder.seedChats,
			seeder.seedNotifications,
			seeder.seedModeration,
		} {
			if err := seed(ctx); err != nil {
				return fmt.Errorf("demo data step %d: %w", index, err)
			}
		}
		return nil
	})
}
