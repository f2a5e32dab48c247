"""The training loop that all three networks share."""

from collections import Counter
from collections.abc import Callable

import torch
from torch import Tensor

WARMUP_STEP_COUNT = 50
LOG_INTERVAL = 100


def minimize_losses(
    compute_losses: Callable[[], dict[str, Tensor]],
    optimizers: list[torch.optim.Optimizer],
    step_count: int,
) -> None:
    """Minimize the sum of the losses, with a learning rate that decays linearly to zero."""
    schedulers = [
        torch.optim.lr_scheduler.LambdaLR(
            optimizer, lambda step: min((step + 1) / WARMUP_STEP_COUNT, 1 - step / step_count)
        )
        for optimizer in optimizers
    ]
    loss_totals: Counter[str] = Counter()
    for step in range(1, step_count + 1):
        losses = compute_losses()
        sum(losses.values()).backward()
        for optimizer, scheduler in zip(optimizers, schedulers, strict=True):
            optimizer.step()
            optimizer.zero_grad()
            scheduler.step()
        loss_totals.update({name: loss.item() for name, loss in losses.items()})
        if step % LOG_INTERVAL == 0:
            means = {name: round(total / LOG_INTERVAL, 4) for name, total in loss_totals.items()}
            print(f"Step {step}: {means}", flush=True)
            loss_totals.clear()
